import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, Figure, Icon, Loaded, Row, Tag, Text } from '@/components/ui';
import { formatDay } from '@/features/workout/format';
import { useToday } from '@/features/workout/use-today';
import { makeStyles, radius } from '@/theme';
import { useConsistency } from './use-consistency';

export function ThisWeekCard(): ReactNode {
  const styles = useStyles();
  const today = useToday();
  return (
    <Loaded query={useConsistency(today)}>
      {({ thisWeek, currentStreak }) => (
        <Card onPress={() => router.push('/consistency')}>
          <Row>
            <Column gap="xs" grow>
              <Text variant="overline" color="faint">
                This week
              </Text>
              <Figure variant="title" value={thisWeek.workouts} unit={`of ${thisWeek.goal}`} />
            </Column>
            {currentStreak > 0 && (
              <Tag tone="accent" icon="flame" label={`${currentStreak}-week streak`} />
            )}
            <Icon name="chevron-forward" size={16} color="faint" />
          </Row>
          <Row aria-hidden>
            {thisWeek.days.map(({ date, workouts }) => (
              <View
                key={date}
                style={[styles.day, date === today && styles.today, workouts > 0 && styles.trained]}
              >
                <Text variant="label" color={workouts > 0 ? 'ink' : 'muted'}>
                  {formatDay(date, 'EEEEE')}
                </Text>
              </View>
            ))}
          </Row>
        </Card>
      )}
    </Loaded>
  );
}

const useStyles = makeStyles((colors) => ({
  day: {
    flex: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  trained: { backgroundColor: colors.accent },
}));
