import { Tag, type TagProps } from './tag';

const STATUS_TAGS = {
  saved: { label: 'Saved', tone: 'good', icon: 'checkmark' },
  saving: { label: 'Saving…' },
  local: { label: 'On phone', tone: 'caution', icon: 'checkmark' },
  refused: { label: 'Not synced', tone: 'bad' },
} satisfies Record<string, TagProps>;

export type SaveStatus = keyof typeof STATUS_TAGS;

/** The state of text that is stored on the phone first and sent to the server later. */
export function SaveStatusTag({ status }: { status: SaveStatus }) {
  return <Tag {...STATUS_TAGS[status]} />;
}
