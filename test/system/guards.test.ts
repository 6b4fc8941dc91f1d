import { contract, nothing, roles, type RouteName } from '@sitehand/core';
import fc from 'fast-check';
import { setIn } from 'formik';
import { afterAll, expect, test } from 'vitest';
import { addSite, fileFor, secret } from '../support/every-call.ts';
import { createSigningWorld } from '../support/signing-world.ts';

const world = await createSigningWorld();
afterAll(() => world.end());

// These name no record that is a unit's own, so they answer anyone who has the role.
const shared =
  /^(checkHealth|sign(In|Out)|get(Me|Home|MyShifts|OnHand|Stock)|recordAttendance|markNotificationsRead|registerDeviceToken|uploadMedia|createRequest|submitDocument|list(?!ShiftPlans).*)$/;

const oddValues = [
  ...[undefined, null, true, {}, [], [[]], -1, 0.5, 2 ** 31, 1e300, 5e-324],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    "'; select 1; --",
    '%_\\',
    '<&>"\r\nX: 1',
    'İ😀'.repeat(60),
    'x'.repeat(5001),
  ],
  ...[
    'NaN',
    '0000-01-01',
    '2027-02-30',
    '9999-12',
    '24:00',
    '0000-01-01T00:00:00Z',
    crypto.randomUUID(),
  ],
  ...fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.string({ unit: 'binary' })), {
    seed: 8,
    numRuns: 8,
  }),
];

function fieldsOf(value: unknown, path = ''): string[] {
  const inner = value && typeof value === 'object' ? Object.entries(value) : [];
  return inner.flatMap(([key, each]) => [path + key, ...fieldsOf(each, `${path}${key}.`)]);
}

async function expectNoServerFault(caller, name: RouteName, makeInput) {
  const file = await fileFor(name);
  let input = await makeInput();
  for (const field of fieldsOf(input)) {
    for (const odd of oddValues) {
      // The first would hold the pull for 25 s, and no address can carry the second.
      if (field === 'waitS' && odd === undefined) continue;
      if (contract[name].path.includes(`:${field}`) && odd === '\ud800') continue;
      const { status, body } = await caller.call(name, setIn(input, field, odd), file);
      expect(
        status,
        `${field} = ${JSON.stringify(odd)?.slice(0, 40)}: ${world.logLines.findLast((line) => line.includes('"err"'))}`,
      ).toBeLessThan(500);
      if (status >= 400)
        expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      else if (contract[name].method !== 'GET') input = await makeInput();
    }
  }
}

const names = Object.keys(contract) as RouteName[];

test.each(names)(
  "%s admits only whom it should, and gives the contract's fields alone",
  async (name) => {
    const { access, answer, output } = contract[name];
    const [site, elsewhere, file] = [
      await addSite(world),
      await addSite(world),
      await fileFor(name),
    ];
    const input = await site.inputs[name]();
    if (access !== 'anyone')
      expect((await world.stranger.call(name, input, file)).status).toBe(401);
    if (Array.isArray(access)) {
      const { unitId, facilityId } = site.owner;
      const colleague = await world.addPerson({
        unitId,
        facilityId,
        roles: roles.filter((role) => !access.includes(role)),
      });
      expect((await colleague.call(name, input, file)).status).toBe(403);
    }

    const outside = await elsewhere.owner.call(
      name,
      answer === 'created' ? { ...input, id: undefined } : input,
      file,
    );
    if (!shared.test(name)) expect([403, 404, 422]).toContain(outside.status);
    if (outside.status !== 201) expect(JSON.stringify(outside.body)).not.toContain(secret);

    const body = await (name === 'getLeaveApprover' ? site.worker : site.owner).must(
      name,
      input,
      file,
    );
    if (answer !== 'file') expect(body).toEqual(output.parse(body));
    if (answer === 'created') {
      const sameId = { ...(await elsewhere.inputs[name]()), id: body.id };
      expect((await elsewhere.owner.call(name, sameId, file)).status).toBe(409);
    }
  },
);

test.each(names.filter((name) => contract[name].input !== nothing))(
  '%s gives no 500 for an odd value in any field',
  async (name) => {
    const site = await addSite(world);
    await expectNoServerFault(site.owner, name, site.inputs[name]);
  },
);

test('a leave request gives no 500 for an odd value in any field', async () => {
  const site = await addSite(world);
  await expectNoServerFault(site.worker, 'createRequest', site.leave);
});
