import { getParisRange } from '../../support/time';
import type { MarkerSource } from './marker-source';

export const bookingMarkers: MarkerSource = {
  async fillFields({ building: { buildingId, addRoom }, person, createMarker }) {
    const { id: resourceId } = await addRoom('Marker room');
    // It has started, so the deletion request does not cancel it.
    await person.call('createBooking', {
      resourceId,
      ...getParisRange('07:00', '08:00'),
      title: createMarker('title of a started booking', 'erased'),
    });
    const { id: bookingId } = await person.call('createBooking', {
      resourceId,
      ...getParisRange('08:00', '09:00'),
      title: createMarker('title of a cancelled booking', 'erased'),
    });
    await person.call('cancelBooking', { bookingId });
    await person.call('createSeries', {
      buildingId,
      resourceId,
      ...getParisRange('10:00', '11:00'),
      weekdays: [2],
      intervalWeeks: 2,
      lastDate: '2027-10-01',
      title: createMarker('title of a series', 'erased'),
    });
    await person.call('joinWaitlist', {
      buildingId,
      feature: 'motorbike',
      ...getParisRange('08:00', '18:00', '2027-07-01'),
    });
  },
};
