import type { TestUser } from '../../support/factories';
import { getParisRange } from '../../support/time';
import type { MarkerScenario, MarkerSource } from './marker-source';

/** Books, moves and cancels, which also fills the activity log. */
async function manageBooking(
  { building, createMarker }: MarkerScenario,
  manager: TestUser,
  owner: TestUser,
  label: string,
) {
  const { id: resourceId } = await building.addRoom(`Room ${label}`);
  const { id: bookingId } = await manager.call('createMemberBooking', {
    userId: owner.id,
    resourceId,
    ...getParisRange('10:00', '11:00'),
  });
  await manager.call('moveMemberBooking', {
    bookingId,
    resourceId,
    ...getParisRange('11:00', '12:00'),
    reason: createMarker(`reason for a move, ${label}`, 'erased'),
  });
  await manager.call('cancelMemberBooking', {
    bookingId,
    reason: createMarker(`reason for a cancellation, ${label}`, 'erased'),
  });
}

export const boardMarkers: MarkerSource = {
  async fillFields(scenario) {
    const { building, person, colleague, createMarker } = scenario;
    await manageBooking(scenario, building.manager, person, 'received');
    await manageBooking(scenario, person, colleague, 'given');
    // It has started, so it stays on the board after the deletion request.
    await person.call('createBooking', {
      resourceId: (await building.addRoom('Board room')).id,
      ...getParisRange('07:00', '08:00'),
      title: createMarker('title on the board', 'hidden'),
    });
    await person.call('createBooking', {
      resourceId: (await building.addParkingSpace('Board space')).id,
      ...getParisRange('07:00', '08:00'),
    });
  },

  readAsOthers: ({ building: { buildingId, manager } }) =>
    Promise.all(
      (['room', 'parking'] as const).map((type) =>
        manager.call('getBoard', { buildingId, type, date: '2027-06-08' }),
      ),
    ),
};
