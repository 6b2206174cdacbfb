import { Row } from './layout';
import { Heading, Text } from './text';
import { SPACE } from './theme';

/** Heads a group of rows inside a virtualized list. */
export function GroupHeading({ title, summary }: { title: string; summary: string }) {
  return (
    <Row wraps style={{ justifyContent: 'space-between', paddingTop: SPACE.xs }}>
      <Heading>{title}</Heading>
      <Text color="muted">{summary}</Text>
    </Row>
  );
}
