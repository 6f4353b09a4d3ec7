import { profile, record, savedItem } from "../fixtures/rows";
import { pullAll, push, signIn, unwrap } from "../support/backend-calls";

const failure = (error) => ({ ok: false, error });
const inDigitsFrom = (zero) => (code) => code.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));

export function signInContract(target) {
  const enter = (email) => signIn(target.api, target, email);

  test("an address with spaces and capitals is the same account", async () => {
    const { user } = await enter(" Ani@Example.COM ");
    expect(user.email).toBe("ani@example.com");
    expect((await enter("ani@example.com")).user).toEqual(user);
  });

  test.each([
    ["with a space", (code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
    ["in full-width digits", inDigitsFrom(0xff10)],
    ["in Burmese digits", inDigitsFrom(0x1040)],
  ])("a code works %s", async (_, write) => {
    await target.api.startEmail("digits@example.com", "my");
    const reply = await target.api.verifyEmail("digits@example.com", write(target.lastCode("digits@example.com")));
    expect(unwrap(reply).user.email).toBe("digits@example.com");
  });

  test.each(["", "ani", "a@example.com, b@example.com", "a@example.com\nBcc: b@example.com"])(
    "%j is not an address",
    async (email) => expect(await target.api.startEmail(email, "en")).toEqual(failure("invalidEmail")),
  );

  test("a code works once, also when sent twice at the same moment", async () => {
    await target.api.startEmail("once@example.com", "en");
    const verify = () => target.api.verifyEmail("once@example.com", target.lastCode("once@example.com"));
    expect((await Promise.all([verify(), verify(), verify()])).filter(({ ok }) => ok)).toHaveLength(1);
    expect(await verify()).toEqual(failure("codeExpired"));
  });

  test.each([
    [4, true],
    [5, false],
  ])("after %i wrong tries, the right code signs in: %s", async (tries, ok) => {
    await target.api.startEmail("tries@example.com", "en");
    for (let n = 0; n < tries; n++) {
      expect(await target.api.verifyEmail("tries@example.com", "1234567")).toEqual(failure("wrongCode"));
    }
    expect((await target.api.verifyEmail("tries@example.com", target.lastCode("tries@example.com"))).ok).toBe(ok);
  });

  test("a code is of no use for another address", async () => {
    await target.api.startEmail("mine@example.com", "en");
    const reply = await target.api.verifyEmail("theirs@example.com", target.lastCode("mine@example.com"));
    expect(reply).toEqual(failure("codeExpired"));
  });

  test("replies are the same whether or not the address has an account", async () => {
    await enter("known@example.com");
    const replies = async (email) => [
      await target.api.verifyEmail(email, "1"),
      await target.api.startEmail(email, "en"),
      await target.api.verifyEmail(email, "1"),
    ];
    expect(await replies("known@example.com")).toEqual(await replies("unknown@example.com"));
  });

  test("an Apple user returns to the same account, and a bad credential is refused", async () => {
    const first = unwrap(await target.api.signInWithApple(await target.appleCredential("001.ani")));
    const credential = await target.appleCredential("001.ani");
    expect(await target.api.signInWithApple({ ...credential, identityToken: "" })).toEqual(failure("appleFailed"));
    expect(unwrap(await target.api.signInWithApple(credential)).user).toEqual({ id: first.user.id, email: null });
  });

  test("signing out revokes that session and no other", async () => {
    const [phone, tablet] = [await enter("out@example.com"), await enter("out@example.com")];
    unwrap(await target.api.sync(phone.token, { cursor: null, records: [], endSession: true }));
    expect(await target.api.sync(phone.token, { cursor: null, records: [] })).toEqual(failure("unauthorized"));
    expect(await pullAll(target.api, tablet.token)).toEqual([]);
  });

  test("no user can read, change or delete another's records", async () => {
    const { api } = target;
    const [owner, other] = [await enter("owner@example.com"), await enter("other@example.com")];
    const secret = record("savedItems", savedItem("private"));
    const { cursor } = await push(api, owner.token, [secret]);

    expect(await pullAll(api, other.token)).toEqual([]);
    expect(unwrap(await api.sync(other.token, { cursor, records: [] }))).toEqual({ historyLost: true });
    const older = await push(api, other.token, [
      { ...record("savedItems", savedItem("old"), 1), userId: owner.user.id },
    ]);
    expect(older.winners).toEqual([]);
    await push(api, other.token, [{ ...secret, updatedAt: secret.updatedAt + 1, data: null, userId: owner.user.id }]);
    for (const token of ["", "nonsense", other.token.replace(other.user.id, owner.user.id)]) {
      expect(await api.sync(token, { cursor: null, records: [] })).toEqual(failure("unauthorized"));
      expect(await api.getVideo(token, "gate")).toEqual(failure("unauthorized"));
      expect(await api.deleteAccount(token)).toEqual(failure("unauthorized"));
    }
    unwrap(await api.deleteAccount(other.token));

    expect(await pullAll(api, owner.token)).toEqual([secret]);
  });

  test("a deleted account stays deleted, and signing in again starts afresh", async () => {
    const { api } = target;
    const [phone, tablet] = [await enter("gone@example.com"), await enter("gone@example.com")];
    const records = [record("profile", profile())];
    await push(api, phone.token, records);
    unwrap(await api.deleteAccount(phone.token));

    const again = await enter("gone@example.com");
    expect(again.user.id).not.toBe(phone.user.id);
    expect(again.deletedUserIds).toEqual([phone.user.id]);
    expect(await api.sync(tablet.token, { cursor: null, records })).toEqual(failure("accountDeleted"));
    expect(await api.deleteAccount(phone.token)).toEqual(failure("accountDeleted"));
    expect(await pullAll(api, again.token)).toEqual([]);
  });

  test("a video comes with its link and subtitle times", async () => {
    const { token } = await enter("video@example.com");
    expect(unwrap(await target.api.getVideo(token, "gate"))).toEqual({
      url: expect.stringMatching(/^https?:\/\/.+\/videos\/gate/),
      subtitles: [{ startMs: 0, endMs: 1500 }],
    });
    expect(await target.api.getVideo(token, "missing")).toEqual(failure("notFound"));
  });
}
