export const PAGE_SIZE = 1000;

/** No screen reads old review logs, so a pull skips those from before the learner's last so many changes. */
export const LOG_WINDOW = 2000;

export type Cursor = {
  /** The device has every change up to here. */
  after: number;
  /** The latest commit that the device has heard of, and that commit's tag. */
  head: number;
  tag: string;
};

export function readCursor(text: string | null): Cursor {
  const [after = "0", head = "0", tag = ""] = text?.split(".") ?? [];
  return { after: Number(after), head: Number(head), tag };
}

export const writeCursor = ({ after, head, tag }: Cursor): string => `${after}.${head}.${tag}`;
