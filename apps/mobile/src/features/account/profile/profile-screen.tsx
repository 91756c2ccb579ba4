import { countryName } from '@vpr/shared/accounts';
import type { Me } from '@vpr/shared/me';
import { formatRank } from '@vpr/shared/rankings';
import { formatScore } from '@vpr/shared/scoring';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { TierBadge, TierTag } from '@/components/tier-badge';
import {
  Card,
  Column,
  Divider,
  FigureStrip,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Tag,
  Text,
} from '@/components/ui';
import { MENU, SETTINGS } from '@/features/shell/destinations';
import { useMe, useMeQuery } from '../me';

export function ProfileScreen(): ReactNode {
  const { refetch } = useMeQuery();
  return (
    <Screen
      title="Profile"
      onRefresh={refetch}
      actions={
        <IconButton
          icon={SETTINGS.icon}
          label={SETTINGS.label}
          variant="secondary"
          onPress={() => router.push(SETTINGS.path)}
        />
      }
    >
      <LifterCard me={useMe()} />
      {MENU.map(({ title, items }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {items.map(({ path, label, detail, icon }) => (
              <ListRow
                key={path}
                icon={icon}
                title={label}
                subtitle={detail}
                onPress={() => router.push(path)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

function LifterCard({ me: { user, standing } }: { me: Me }): ReactNode {
  const tier = standing?.tier ?? null;
  return (
    <Card>
      <Column gap="lg">
        <Row gap="md">
          <TierBadge tier={tier} size={56} />
          <Column gap="xs" grow>
            <Text heading={2} variant="heading" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="small" color="muted">
              @{user.handle} · {countryName(user.country)}
            </Text>
            <Row wrap>
              <TierTag tier={tier} />
              {user.role === 'judge' && <Tag label="Judge" tone="accent" />}
              {user.isPro && <Tag label="Pro" tone="accent" />}
            </Row>
          </Column>
          <IconButton
            icon="create-outline"
            label="Edit profile"
            color="muted"
            onPress={() => router.push('/settings/profile')}
          />
        </Row>
        {standing && (
          <>
            <Divider />
            <FigureStrip
              figures={[
                { label: 'Score', value: formatScore(standing.score) },
                { label: 'Country', value: formatRank(standing.countryRank) },
                { label: 'World', value: formatRank(standing.worldRank) },
              ]}
            />
          </>
        )}
      </Column>
    </Card>
  );
}
