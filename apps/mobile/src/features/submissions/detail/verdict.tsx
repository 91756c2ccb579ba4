import { DAY_MS } from '@vpr/shared/core';
import { expiryOf, hasLapsed, reachedNewTier } from '@vpr/shared/scoring';
import {
  EXPIRY_EXPLANATIONS,
  isLift,
  REASON_ADVICE,
  REASON_LABELS,
  REVIEW_TARGET_HOURS,
  STATE_LABELS,
  type Submission,
} from '@vpr/shared/submissions';
import { formatWeight } from '@vpr/shared/weights';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/api';
import { Column, Divider, FigureStrip, Notice, Row, Tag, Text } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { StandingChange } from '../standing-change';
import { stillNeeded } from '../still-needed';
import { formatDay, formatMoment } from '../wording';
import { Headline } from './headline';

interface VerdictProps {
  submission: Submission;
}

/** Confetti is for a record or a new tier, and only while it is news. */
export function deservesConfetti({ state, effect, decidedAt }: Submission, now: number): boolean {
  if (state !== 'approved' || !effect || !decidedAt) return false;
  return (effect.isRecord || reachedNewTier(effect)) && now - Date.parse(decidedAt) < 3 * DAY_MS;
}

function Approved({ submission }: VerdictProps): ReactNode {
  const { kind, claimedKg, effect, decidedAt } = submission;
  const { user, records } = useMe();
  const now = new Date(useNow());
  const lapsesAt = expiryOf(decidedAt ? new Date(decidedAt) : now);
  const lapse = `${hasLapsed(lapsesAt, now) ? 'Lapsed on' : 'Counts until'} ${formatDay(lapsesAt)}.`;
  const isNewTier = effect !== null && reachedNewTier(effect);
  const heavierKg = isLift(kind) && (effect?.previousKg ?? 0) > claimedKg && effect?.previousKg;
  const missing = !effect?.after && stillNeeded(records, kind);

  return (
    <>
      <Headline verdict="good" title={STATE_LABELS.approved} message={lapse} />
      {(effect?.isRecord || isNewTier) && (
        <Row wrap>
          {effect.isRecord && <Tag label="New record" tone="gold" icon="trophy" />}
          {isNewTier && <Tag label="New tier" tone="gold" icon="sparkles" />}
        </Row>
      )}
      {effect?.after && (
        <>
          <Divider />
          <StandingChange before={effect.before} after={effect.after} />
        </>
      )}
      {heavierKg ? (
        <Notice
          message={`Your ${formatWeight(heavierKg, user.unit)} was heavier. This lift takes over when that one lapses.`}
        />
      ) : null}
      {missing && <Notice message={missing} />}
    </>
  );
}

function Rejected({ submission }: VerdictProps): ReactNode {
  const { judgeNote } = submission;
  const reason = submission.rejectReason ?? 'other';
  return (
    <>
      <Headline
        verdict="no-lift"
        title={`${STATE_LABELS.rejected}: ${REASON_LABELS[reason]}`}
        message="A rejection uses its try."
      />
      {judgeNote && (
        <Column gap="xs">
          <Text variant="overline" color="faint">
            The judge’s note
          </Text>
          <Text selectable>{judgeNote}</Text>
        </Column>
      )}
      <Notice
        icon="bulb"
        title="How to pass next time"
        message={REASON_ADVICE[reason]}
        action={{ label: 'Rules', onPress: () => router.push('/rules') }}
      />
    </>
  );
}

function Queued({ submission }: VerdictProps): ReactNode {
  const { state, priority, queuePlace, reviewDueAt, expiresAt } = submission;
  const isLate = useNow() > Date.parse(reviewDueAt ?? '');
  const message =
    state === 'in_review'
      ? 'A judge is watching it now.'
      : `Judges aim to answer within ${REVIEW_TARGET_HOURS[priority]} hours.`;
  return (
    <>
      <Headline verdict="waiting" title="Submitted" message={message} />
      {queuePlace !== null && reviewDueAt && (
        <FigureStrip
          figures={[
            { label: 'Place in queue', value: `#${queuePlace.toLocaleString()}` },
            { label: 'Verdict due', value: formatMoment(reviewDueAt) },
          ]}
        />
      )}
      {isLate && expiresAt && (
        <Notice
          tone="caution"
          message={`The judges are running late. With no verdict by ${formatDay(expiresAt)}, your try comes back.`}
        />
      )}
    </>
  );
}

/** Where a submission stands, for one whose video this device no longer holds. */
export function Verdict({ submission }: VerdictProps): ReactNode {
  const { state, expiryCause, refusal } = submission;
  switch (state) {
    case 'approved':
      return <Approved submission={submission} />;
    case 'rejected':
      return <Rejected submission={submission} />;
    case 'pending':
    case 'in_review':
      return <Queued submission={submission} />;
    case 'expired': {
      const message = [refusal, EXPIRY_EXPLANATIONS[expiryCause ?? 'unjudged']].join(' ').trim();
      return <Headline verdict="waiting" title={STATE_LABELS.expired} message={message} />;
    }
    default:
      return (
        <Headline
          verdict="waiting"
          title="Not uploaded yet"
          message="Open the app on the device that filmed it, or delete it to get the try back."
        />
      );
  }
}
