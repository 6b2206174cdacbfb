import Pencil from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren, ReactElement } from 'react';
import type { Hive } from '../../../domain/records/registry';
import { joinDetails } from '../../../domain/strings';
import type { Access } from '../../data/access';
import type { Reader } from '../../data/reader';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { type Glyph, Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';

export interface TimelineEntry {
  key: string;
  at: number;
  renderCard(): ReactElement;
}

export interface TimelineContext {
  hive: Hive;
  access: Access;
  /** Returns who wrote a record, or '' for the user's own. */
  getAuthorName(record: Pick<Hive, 'authorId' | 'authorName'>): string;
}

export type TimelineSource = (reader: Reader, context: TimelineContext) => Promise<TimelineEntry[]>;

interface TimelineCardProps {
  icon: Glyph;
  title: string;
  /** The date, the author and the like. Empty ones are left out. */
  details: string[];
  /** False when the user may not edit the record. */
  editAction: { label: string; onPress(): void } | false;
}

export function TimelineCard({ icon, title, details, editAction, children }: PropsWithChildren<TimelineCardProps>) {
  return (
    <Card>
      <Stack role="article">
        <Row gap="md" style={{ marginRight: -SPACE.md, marginVertical: -SPACE.xs }}>
          <Icon glyph={icon} color="link" />
          <Stack gap="none" fills>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="muted">
              {joinDetails(details)}
            </Text>
          </Stack>
          {editAction && <IconButton icon={Pencil} {...editAction} />}
        </Row>
        {children}
      </Stack>
    </Card>
  );
}
