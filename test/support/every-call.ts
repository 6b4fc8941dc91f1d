import { randomUUID } from 'node:crypto';
import { roles, type RouteName } from '@sitehand/core';
import { categories, products, warehouses } from '../../server/src/directory/tables.ts';
import { makePdf, signerDetails } from './documents.ts';
import { plainPicture } from './media-files.ts';
import { addRecords, cell } from './shifts.ts';
import { tapOf } from './taps.ts';
import { unique, type World } from './world.ts';

/** Stands in every text of a site's own records, so that any leak of one shows. */
export const secret = 'confidential';

/** A facility and unit of their own, run by one person who holds every role. */
export async function addSite(world: World) {
  const [{ id: facilityId }, { id: unitId }] = [await world.addFacility(), await world.addUnit()];
  const owner = await world.addSupervisor({
    facilityId,
    unitId,
    roles: [...roles],
    ...signerDetails(),
  });
  const worker = await world.addPerson({ facilityId, unitId });
  const { id: categoryId } = await world.insert(categories, {
    name: 'Lifts',
    assigneeMayClose: true,
  });
  const { id: warehouseId } = await world.insert(warehouses, { name: 'Store', facilityId });
  const { id: productId } = await world.insert(products, {
    code: unique(),
    name: 'Belt',
    unit: 'pcs',
    criticalLevel: '1',
  });

  const page = { cursor: undefined, limit: 50 };
  const note = secret;
  const month = '2020-03';
  const day = { userId: worker.id, date: `${month}-02` };
  const slip = {
    type: 'receipt',
    warehouseId,
    counterparty: secret,
    lines: [{ productId, qty: '1' }],
  };

  const make = async (name: RouteName) =>
    owner.must(name, await inputs[name](), await fileFor(name));
  const on =
    (name: RouteName, fields = {}) =>
    async () => ({ id: (await make(name)).id, ...fields });
  const after = (name: RouteName, input: object) => () => make(name).then(() => input);
  const onOrder = (fields = {}) => on('createOrder', { version: 1, ...fields });

  /** For each route, an input with every field that succeeds for the owner, on records made afresh. */
  const inputs: Record<RouteName, () => object | Promise<object>> = {
    checkHealth: () => ({}),
    signIn: () => ({ username: owner.username, password: owner.password }),
    signOut: () => ({}),
    changePassword: () => ({ current: owner.password, next: owner.password }),
    getMe: () => ({}),
    getHome: () => ({}),
    listUnits: () => page,
    listUnitMembers: () => ({ ...page, id: unitId }),
    listPeople: () => page,
    listFacilities: () => page,
    listCategories: () => page,
    listWarehouses: () => page,
    listProducts: () => page,

    async recordAttendance() {
      const { lastRecord } = await owner.must('getHome', {});
      const claims = {
        bssid: '2:0:0:0:0:1',
        fixAgeS: 1,
        mocked: false,
        distanceM: 20,
        verified: true,
      };
      return tapOf(lastRecord?.type === 'in' ? 'out' : 'in', {
        id: randomUUID(),
        deviceId: secret,
        ...claims,
      });
    },
    listAttendance: after('recordAttendance', page),

    listNotifications: after('createOrder', { cursor: 0, limit: 50, after: 0 }),
    markNotificationsRead: () => ({ ids: [randomUUID()], upToSeq: undefined }),
    registerDeviceToken: () => ({ token: owner.id, platform: 'android' }),
    pullNotifications: after('registerDeviceToken', { token: owner.id, after: 0, waitS: 0 }),

    listOrders: after('createOrder', { ...page, status: 'open', categoryId, q: secret }),
    createOrder: () => ({
      id: randomUUID(),
      title: secret,
      description: secret,
      locationText: secret,
      categoryId,
      facilityId,
      unitId,
    }),
    getOrder: on('createOrder'),
    assignOrder: onOrder({ assigneeId: owner.id }),
    directOrder: onOrder({ unitId: world.unit.id }),
    startOrder: on('assignOrder', { version: 2 }),
    closeOrder: onOrder({ note }),

    uploadMedia: () => ({ id: randomUUID() }),
    getMedia: async () => ({ id: (await make('createRequest')).media[0].id, size: 'thumb' }),
    listRequests: after('createRequest', { ...page, scope: 'unit' }),
    getLeaveApprover: () => ({}),
    createRequest: async () => ({
      id: randomUUID(),
      type: 'support',
      facilityId,
      locationText: secret,
      description: secret,
      mediaIds: [(await make('uploadMedia')).id],
    }),
    getRequest: on('createRequest'),
    reviewRequest: on('createRequest'),
    convertRequest: on('createRequest', { title: secret, categoryId, unitId, note }),
    rejectRequest: on('createRequest', { reason: secret }),

    submitDocument: () => ({
      id: randomUUID(),
      title: secret,
      approverIds: [owner.id],
      expiresAt: '2099-01-01T00:00:00Z',
    }),
    listDocuments: after('submitDocument', { ...page, status: 'pending' }),
    getDocument: on('submitDocument'),
    getDocumentFile: on('submitDocument'),
    getDocumentEvidence: on('submitDocument'),
    signDocument: on('submitDocument'),
    rejectDocument: on('submitDocument', { reason: secret }),
    getSignature: async () => ({ txn: (await make('signDocument')).txn }),

    listSlips: after('createSlip', { ...page, status: 'draft', warehouseId }),
    createSlip: () => ({ id: randomUUID(), ...slip }),
    getSlip: on('createSlip'),
    updateSlip: on('createSlip', { ...slip, revision: 1 }),
    deleteSlip: on('createSlip', { revision: 1 }),
    postSlip: on('createSlip', { revision: 1 }),
    listCriticalStock: after('postSlip', { ...page, warehouseId }),
    getOnHand: () => ({ warehouseId, productIds: productId }),
    getStock: after('postSlip', { productId }),

    listShiftPlans: after('createShiftPlan', { ...page, id: unitId }),
    createShiftPlan: () => ({ id: randomUUID(), unitId, month }),
    getShiftPlan: after('createShiftPlan', { unitId, month }),
    saveShiftDays: on('createShiftPlan', {
      days: [cell(worker, day.date, '08:00-16:00')],
      answerDates: { first: day.date, last: day.date },
    }),
    noteShiftDay: on('createShiftPlan', { ...day, note }),
    reviewShiftPlan: on('noteShiftDay'),
    transferShiftDays: on('saveShiftDays', { days: [day] }),
    finalizeShiftPlan: on('createShiftPlan'),
    getMyShifts: () => ({ month }),
  };
  await addRecords(world, worker, `${day.date} 09:00`, `${day.date} 16:00`);

  /** createRequest's other shape, which the worker sends. */
  const leave = () => ({
    id: randomUUID(),
    type: 'leave',
    leaveStart: '2030-01-01',
    leaveEnd: '2030-01-02',
    description: secret,
  });
  return { owner, worker, inputs, leave };
}

export async function fileFor(name: RouteName) {
  if (name === 'submitDocument') return new Blob([await makePdf(secret)]);
  return name === 'uploadMedia' ? new Blob([await plainPicture(8, 8).png().toBuffer()]) : undefined;
}
