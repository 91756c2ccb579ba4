export { SignedVideo } from './signed-video';
export { useSignedPlayer, type SignedPlayer, type SignedSource } from './use-signed-player';
export { VideoStatus } from './video-status';
