import { expect, it } from 'vitest';
import { at, newEmail, newFleet, refusalOf, signIn, statusOf, type Target } from './fleet';

export function signingIn(target: () => Target): void {
  const stranger = () => target().connect(() => null);
  const holding = ({ accessToken }) => target().connect(() => accessToken);
  const refresh = ({ refreshToken }) => stranger().refresh({ body: { refreshToken } });
  const otherThan = (code: string): string => (code === '000000' ? '000001' : '000000');

  it('answers a code request alike for a known and an unknown address', async () => {
    const { inspector } = await newFleet(target());
    for (const email of [inspector.user.email, newEmail()])
      expect(await stranger().requestCode({ body: { email } })).toEqual({ ok: true });
  });

  it('takes the address and code as people type them, and names the organisation and role', async () => {
    const { inspector, depot } = await newFleet(target());
    const { email } = inspector.user;
    const code = await target().codeFor(email);
    const body = { email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}` };
    const session = await stranger().verifyCode({ body });
    expect(session.user).toMatchObject({ email, role: 'inspector', orgId: depot.orgId });
    expect(await holding(session).me()).toMatchObject({
      user: session.user,
      organisation: { name: 'Sample Haulage', pressureUnit: 'kPa', minTreadMm: 1.6, advisoryTreadMm: 3 },
      deletionRequest: null,
    });
  });

  it('refuses a wrong code, a used code and an unknown address in the same words', async () => {
    const { email } = (await newFleet(target())).inspector.user;
    const code = await target().codeFor(email);
    const wrong = await refusalOf(stranger().verifyCode({ body: { email, code: otherThan(code) } }));
    expect(wrong).toMatchObject({ status: 400, code: 'wrong_code' });
    await stranger().verifyCode({ body: { email, code } });
    expect(await refusalOf(stranger().verifyCode({ body: { email, code } }))).toEqual(wrong);
    expect(await refusalOf(stranger().verifyCode({ body: { email: newEmail(), code } }))).toEqual(wrong);
  });

  it('allows five tries at a code', async () => {
    const { email } = (await newFleet(target())).inspector.user;
    const afterMisses = async (misses: number) => {
      const code = await target().codeFor(email);
      for (let miss = 0; miss < misses; miss += 1)
        await refusalOf(stranger().verifyCode({ body: { email, code: otherThan(code) } }));
      return stranger().verifyCode({ body: { email, code } });
    };
    expect((await afterMisses(4)).user.email).toBe(email);
    expect(await statusOf(afterMisses(5))).toBe(400);
  });

  it('keeps a refresh token valid until its replacement is first used', async () => {
    const { inspector } = await newFleet(target());
    await refresh(inspector);
    const afterLostReply = await refresh(inspector);
    await holding(afterLostReply).me();
    const next = await refresh(afterLostReply);
    expect(next.user.id).toBe(inspector.user.id);
    expect(await statusOf(refresh(inspector))).toBe(401);
  });

  it('signs out one phone, repeatably, and leaves the other signed in', async () => {
    const { inspector } = await newFleet(target());
    const otherPhone = await signIn(target(), inspector.user.email);
    const body = { refreshToken: inspector.refreshToken };
    await stranger().signOut({ body });
    await stranger().signOut({ body });
    expect(await statusOf(inspector.me())).toBe(401);
    expect(await statusOf(refresh(inspector))).toBe(401);
    expect((await otherPhone.me()).user.id).toBe(inspector.user.id);
  });

  it('does not take one kind of token for the other', async () => {
    const { inspector } = await newFleet(target());
    expect(await statusOf(holding({ accessToken: inspector.refreshToken }).me())).toBe(401);
    expect(await statusOf(refresh({ refreshToken: inspector.accessToken }))).toBe(401);
  });

  it('shuts out a removed person at once, and then tells them that they have no organisation', async () => {
    const { manager, inspector } = await newFleet(target());
    await manager.removeUser(at(inspector.user));
    expect(await statusOf(inspector.me())).toBe(401);
    expect(await statusOf(refresh(inspector))).toBe(401);
    const again = await signIn(target(), inspector.user.email);
    expect(again.user.orgId).toBeNull();
    expect(await statusOf(again.vehicleFeed({ query: {} }))).toBe(401);
  });

  it('signs the portal in, and refuses a refresh once it has signed out', async () => {
    const { email } = (await newFleet(target())).manager.user;
    const browser = stranger();
    const session = await browser.portalVerifyCode({ body: { email, code: await target().codeFor(email) } });
    expect((await holding(session).me()).user.email).toBe(email);
    expect(await browser.portalSignOut()).toEqual({ ok: true });
    expect(await statusOf(browser.portalRefresh())).toBe(401);
  });
}
