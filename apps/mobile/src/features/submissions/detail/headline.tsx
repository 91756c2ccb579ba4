import type { ComponentProps, ReactNode } from 'react';
import { DecisionLights } from '@/components/decision-lights';
import { Column, Text } from '@/components/ui';

interface HeadlineProps {
  verdict: ComponentProps<typeof DecisionLights>['verdict'];
  title: string;
  message?: string;
}

export function Headline({ verdict, title, message }: HeadlineProps): ReactNode {
  return (
    <Column>
      <DecisionLights verdict={verdict} size={32} />
      <Column gap="xs" aria-live="polite">
        <Text heading={2} variant="title">
          {title}
        </Text>
        {message ? <Text color="muted">{message}</Text> : null}
      </Column>
    </Column>
  );
}
