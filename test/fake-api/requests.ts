import {
  chooseLeaveApprover,
  judgeRequestAction,
  type LeaveApprover,
  type Person,
  type RequestAction,
  type RequestDetail,
  type RequestStatus,
} from '@sitehand/core';
import { newId, onePage, type FakeDirectory } from './directory';
import type { FakeRoutes } from './fake-api';
import type { FakeMedia } from './media';

export function fakeRequests(directory: FakeDirectory, media: FakeMedia) {
  /** Newest first. */
  const all: RequestDetail[] = [];
  const approvers: LeaveApprover[] = [
    { id: newId(), fullName: 'Robin Hale', role: 'supervisor', unitName: 'Maintenance' },
  ];
  const mine = () => all.filter(({ requesterId }) => requesterId === directory.me.id);

  function move(request: RequestDetail, status: RequestStatus, actor: Person, note = null) {
    const at = new Date().toISOString();
    request.events.push({ id: newId(), status, actorId: actor.id, actor, note, at });
    return Object.assign(request, { status, latestNote: note });
  }

  function add({ requester = directory.me, ...changes }: Partial<RequestDetail> = {}) {
    const { unit, facility } = directory.me;
    all.unshift({
      ...{ id: newId(), type: 'maintenance', status: 'submitted', latestNote: null },
      ...{ description: 'Door sticks. It will not close.', locationText: null },
      ...{ requester, requesterId: requester.id, unitId: unit.id },
      ...{ facility, facilityId: facility.id, leaveStart: null, leaveEnd: null },
      ...{ approver: null, approverId: changes.approver?.id ?? null, documentId: null },
      ...{ workOrder: null, workOrderId: null, workOrderNumber: null },
      ...{ events: [], media: [], createdAt: new Date().toISOString() },
      ...changes,
    });
    return move(all[0], 'submitted', requester);
  }

  function find(id: string) {
    const request = all.find((each) => each.id === id);
    if (!request) throw { status: 404, code: 'not_found', message: 'Request not found' };
    return request;
  }

  function act(id: string, action: RequestAction, note?: string) {
    const [request, { me }] = [find(id), directory];
    const manages = me.managedUnits.some((unit) => unit.id === request.unitId);
    const ruling = judgeRequestAction(request, { id: me.id, manages }, action);
    if (!ruling.ok) throw ruling;
    for (const status of ruling.statuses) {
      move(request, status, me, (status !== 'in_review' && note) || null);
    }
    return request;
  }

  function approver() {
    const choice = chooseLeaveApprover(approvers, directory.me.id);
    if (!choice.ok) throw choice;
    return choice.approver;
  }

  const routes: FakeRoutes = {
    listRequests: ({ scope }) => onePage(scope === 'mine' ? mine() : all),
    getLeaveApprover: approver,
    createRequest: ({ id = newId(), ...input }) =>
      all.find((each) => each.id === id) ??
      add(
        input.type === 'leave'
          ? { ...input, id, approver: approver(), documentId: newId() }
          : { ...input, id, media: media.attach({ type: 'request', id }, input.mediaIds) },
      ),
    getRequest: ({ id }) => find(id),
    reviewRequest: ({ id }) => act(id, 'review'),
    convertRequest: ({ id, note }) => act(id, 'convert', note),
    rejectRequest: ({ id, reason }) => act(id, 'reject', reason),
  };
  const isOpen = ({ status }) => ['submitted', 'in_review', 'converted'].includes(status);
  const home = () => ({ openRequests: mine().filter(isOpen).length });
  return { all, approvers, add, move, routes, home };
}
