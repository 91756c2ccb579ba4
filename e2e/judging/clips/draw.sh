#!/bin/sh
# Redraws the frame-numbered clips beside this script. Needs ffmpeg with libx264 and drawtext.
#
# Each frame shows its own number, from 0, twice: in digits for people, and along the top edge as
# ten black or white cells (lowest bit on the left) that a test reads back from the pixels.
set -eu
cd "$(dirname "$0")"

cells="geq=lum='if(lt(Y,32),16+219*mod(floor(N/pow(2,floor(X/32))),2),40)':cb=128:cr=128"
digits="drawtext=text='%{n}':fontsize=72:fontcolor=white:x=(w-tw)/2:y=76"

# draw FILE RATE FRAMES TIMING
draw() {
  ffmpeg -v error -y -f lavfi -i "color=size=320x180:rate=$2" -frames:v "$3" \
    -vf "format=yuv420p,$cells,$digits,settb=1/6000,setpts='$4'" \
    -fps_mode passthrough -enc_time_base 1/6000 -video_track_timescale 6000 \
    -c:v libx264 -crf 36 -g "$2" -movflags +faststart -fflags +bitexact "$1"
}

draw 30fps.mp4 30 330 'N*200'
draw 60fps.mp4 60 660 'N*100'
# Gaps swing between 15 and 52 ms, and every 25th frame stalls for a tenth of a second more.
draw varying.mp4 30 300 'N*200+floor(170*sin(N*0.7))+600*floor(N/25)'
