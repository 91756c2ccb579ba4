import type { LocalDate, TrainingWeek } from '@vpr/shared/training';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect, Text as SvgText } from 'react-native-svg';
import { formatDay, plural } from '@/features/workout/format';
import { faces, usePalette } from '@/theme';

const CELL = 21;
const PITCH = 25;
const LEFT = 30;
const TOP = 18;
const WIDTH = LEFT + 11 * PITCH + CELL;
const HEIGHT = TOP + 7 * PITCH + 12;

/** A column a week and a square a day, with a dot under each week that met its goal. */
export function WeekGrid({ weeks, today }: { weeks: TrainingWeek[]; today: LocalDate }): ReactNode {
  const colors = usePalette();
  const trained = weeks.flatMap((week) => week.days).filter((day) => day.workouts > 0).length;
  const met = weeks.filter((week) => week.met).length;
  const caption = { fill: colors.muted, fontSize: 10, fontFamily: faces.medium };
  const opensMonth = (week: TrainingWeek): boolean => Number(week.start.slice(8)) <= 7;

  return (
    <View
      accessible
      role="img"
      aria-label={`The last ${weeks.length} weeks: ${plural(trained, 'day')} trained, goal met in ${plural(met, 'week')}`}
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {weeks[0]?.days.map(({ date }, row) => (
          <SvgText key={date} x={0} y={TOP + row * PITCH + 14} {...caption}>
            {formatDay(date, 'EEE')}
          </SvgText>
        ))}
        {weeks.map((week, column) => (
          <G key={week.start} transform={`translate(${LEFT + column * PITCH} 0)`}>
            {opensMonth(week) && (
              <SvgText y={10} {...caption}>
                {formatDay(week.start, 'MMM')}
              </SvgText>
            )}
            {week.days.map(({ date, workouts }, row) => (
              <Rect
                key={date}
                testID={workouts > 0 ? 'trained-day' : undefined}
                y={TOP + row * PITCH}
                width={CELL - 1}
                height={CELL - 1}
                rx={5}
                fill={workouts > 0 ? colors.accent : colors.control}
                fillOpacity={date > today && workouts === 0 ? 0.35 : 1}
                stroke={date === today ? colors.text : 'none'}
                strokeWidth={1.5}
              />
            ))}
            {week.met && <Circle cx={CELL / 2} cy={HEIGHT - 7} r={3} fill={colors.accent} />}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
