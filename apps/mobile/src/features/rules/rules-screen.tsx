import {
  BENEFIT_OF_THE_DOUBT,
  EQUIPMENT_RULES,
  EXPIRY_DAYS,
  KIND_LABELS,
  lengthLimitsSeconds,
  MAX_TAKE_AGE_DAYS,
  MONTHLY_TRIES,
  RECORD_DAYS,
  REVIEW_TARGET_HOURS,
  RULES_BY_KIND,
  RULES_FOR_EVERY_LIFT,
  SUBMISSION_KINDS,
  VIDEO_RETENTION_DAYS,
} from '@vpr/shared/submissions';
import type { ReactNode } from 'react';
import { DecisionLights } from '@/components/decision-lights';
import { Card, Column, Row, Screen, Tag, Text } from '@/components/ui';
import { FramingGuide } from './framing-guide';
import { RuleList } from './rule-list';

const lift = lengthLimitsSeconds('squat');
const weighIn = lengthLimitsSeconds('bodyweight');
const { free, pro } = MONTHLY_TRIES;

const TAKES_AND_TRIES = [
  `One unbroken take from the app’s camera: up to ${lift.max} s for a lift, ${weighIn.min} to ${weighIn.max} s for a weigh-in.`,
  `Each month brings ${free.prTries} tries and ${free.weighIns} weigh-in, or ${pro.prTries} and ${pro.weighIns} with Pro. Discarding a take is free; a rejection uses its try.`,
  `A take can wait ${MAX_TAKE_AGE_DAYS} days to be sent.`,
  `Judges aim to answer within ${REVIEW_TARGET_HOURS.standard} hours, or ${REVIEW_TARGET_HOURS.fast} with Pro. After ${EXPIRY_DAYS} days without a verdict the try comes back.`,
  `An approval counts for ${RECORD_DAYS} days. Your heaviest current lift and your latest weigh-in make the score.`,
  `Only you and the judges see a video. It is deleted ${VIDEO_RETENTION_DAYS} days after a rejection, an expiry or a lapse.`,
];

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card>
      <Column>
        <Text heading={2} variant="heading">
          {title}
        </Text>
        {children}
      </Column>
    </Card>
  );
}

export function RulesScreen(): ReactNode {
  return (
    <Screen title="Rules" subtitle="The same for lifters and judges" back="/">
      <Row gap="lg" wrap>
        <DecisionLights verdict="good" />
        <Text variant="subheading">{BENEFIT_OF_THE_DOUBT}</Text>
      </Row>
      <Section title="Every lift">
        <RuleList rules={RULES_FOR_EVERY_LIFT} />
        <FramingGuide />
      </Section>
      {SUBMISSION_KINDS.map((kind) => (
        <Section key={kind} title={KIND_LABELS[kind]}>
          <RuleList rules={RULES_BY_KIND[kind]} />
          {EQUIPMENT_RULES[kind].length > 0 && (
            <Row wrap>
              {EQUIPMENT_RULES[kind].map((rule) => (
                <Tag key={rule} label={rule} tone="caution" icon="ban" />
              ))}
            </Row>
          )}
        </Section>
      ))}
      <Section title="Takes and tries">
        <RuleList rules={TAKES_AND_TRIES} />
      </Section>
    </Screen>
  );
}
