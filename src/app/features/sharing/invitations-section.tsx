import { groupByKey } from '../../../domain/collections';
import type { Share } from '../../../domain/records/registry';
import { compareNames } from '../../../domain/strings';
import type { Account } from '../../data/account';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { describeRequestError } from '../../ui/describe-request-error';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useServerEdit } from '../../ui/use-server-edit';

/** Shares that were sent together have one `createdAt`, and are answered together. */
async function listInvitations(reader: Reader): Promise<[key: string, shares: Share[]][]> {
  const shares = await reader.listRecords('shares', { userId: reader.userId, status: 'pending' });
  return [...groupByKey(shares, (share) => [share.ownerId, share.hiveId, share.role, share.createdAt].join())];
}

async function answerInvitation({ api }: Account, shares: Share[], answer: 'accept' | 'decline'): Promise<void> {
  for (const { id } of shares) await api.requestJson(`/shares/${id}/${answer}`, { body: {} });
}

function InvitationCard({ shares }: { shares: Share[] }) {
  const { t } = useTranslation();
  const acceptance = useServerEdit({
    sendRequest(account) {
      void account.notifications.requestPermission();
      return answerInvitation(account, shares, 'accept');
    },
    successMessage: t('sharing.invitations.accepted'),
  });
  const refusal = useServerEdit({
    sendRequest: (account) => answerInvitation(account, shares, 'decline'),
    successMessage: t('sharing.invitations.declined'),
  });
  const [share] = shares;
  if (!share) return null;

  const error = acceptance.error ?? refusal.error;
  const values = {
    name: share.ownerName,
    targets: shares
      .map(({ targetName }) => targetName)
      .sort(compareNames)
      .join(', '),
    count: shares.length,
  };
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">
          {t(share.hiveId ? 'sharing.invitations.hive' : 'sharing.invitations.apiaries', values)}
        </Text>
        <Text variant="caption" color="muted">
          {share.ownerEmail}
        </Text>
        <Text variant="caption">{t(`sharing.invitations.${share.role}`)}</Text>
      </Stack>
      {error && <Banner tone="red" message={describeRequestError(t, error)} />}
      <Row wraps>
        <Button
          fills
          label={t('sharing.invitations.decline')}
          isBusy={refusal.isPending}
          isDisabled={acceptance.isPending}
          onPress={() => refusal.mutate()}
        />
        <Button
          fills
          variant="tinted"
          label={t('sharing.invitations.accept')}
          isBusy={acceptance.isPending}
          isDisabled={refusal.isPending}
          onPress={() => acceptance.mutate()}
        />
      </Row>
    </Card>
  );
}

export function InvitationsSection() {
  const { t } = useTranslation();
  const invitations = useStoreQuery(listInvitations);
  if (!invitations?.length) return null;
  return (
    <Section title={t('sharing.invitations.title')}>
      {invitations.map(([key, shares]) => (
        <InvitationCard key={key} shares={shares} />
      ))}
    </Section>
  );
}
