import { Touchable } from "@/components/ui/surface";
import { Caption } from "@/components/ui/text";
import { useTranslate } from "@/hooks/use-translate";
import { useSync } from "@/stores/sync";

/** Speaks only when study is not reaching the server. */
export function SyncBar() {
  const t = useTranslate();
  const online = useSync((state) => state.online);
  const failure = useSync((state) => state.failure);
  if (online && !failure) return null;
  const isStuck = failure === "storageFull" || failure === "recordRejected";
  const message = isStuck
    ? t(`error.${failure}`)
    : t(online ? (failure === "timeout" ? "sync.slow" : "sync.failed") : "sync.offline");
  return (
    <Touchable fill="soft" className="justify-center px-3 py-1" onPress={() => void useSync.getState().syncNow()}>
      <Caption size={12} role="status">
        {message}
      </Caption>
    </Touchable>
  );
}
