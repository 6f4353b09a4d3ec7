// The real server, with a clock that its parent can move. It ends when its parent does.
import "@/server/main";

const realNow = Date.now;
let aheadMs = 0;
Date.now = () => realNow() + aheadMs;

process.on("message", (milliseconds: number) => {
  aheadMs += milliseconds;
  process.send?.("moved");
});
process.on("disconnect", () => process.exit(1));
process.channel?.unref();
