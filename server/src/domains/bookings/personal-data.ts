import { and, gt, isNotNull, lte } from 'drizzle-orm';
import {
  ALL_ROWS,
  declareAnonymizedRows,
  declareDeletedRows,
  selectName,
  type PersonalData,
} from '../../personal-data/declaration';
import { resources } from '../resources/tables';
import { cancelFutureBookings } from './operations/cancel-booking';
import { bookings, bookingSeries, isConfirmed, waitlistEntries } from './tables';

export const bookingPersonalData: PersonalData = {
  tables: [
    declareAnonymizedRows(bookings, {
      owner: bookings.userId,
      exported: [
        'id',
        'buildingId',
        'resourceId',
        'start',
        'end',
        'status',
        'title',
        'seriesId',
        'cancelCause',
        'cancelReason',
        'createdAt',
        'updatedAt',
      ],
      exportedLabels: { resourceName: selectName(resources, bookings.resourceId) },
      erased: {
        userId: null,
        title: null,
        cancelReason: null,
        seriesId: null,
        occurrenceDate: null,
        remindAt: null,
      },
      kept: [
        'id',
        'buildingId',
        'resourceId',
        'start',
        'end',
        'status',
        'parkingDate',
        'cancelCause',
        'revision',
        'createdAt',
        'updatedAt',
      ],
      counts: {
        upcomingBookings: (now) => and(isConfirmed, gt(bookings.start, now)),
        pastBookings: (now) => and(isConfirmed, lte(bookings.start, now)),
        bookingTitles: isNotNull(bookings.title),
      },
    }),
    declareAnonymizedRows(bookings, {
      owner: bookings.cancelledBy,
      exported: [],
      erased: { cancelledBy: null, cancelReason: null },
      kept: [],
    }),
    declareDeletedRows(bookingSeries, {
      owner: bookingSeries.userId,
      exported: [
        'id',
        'buildingId',
        'resourceId',
        'feature',
        'title',
        'weekdays',
        'intervalWeeks',
        'firstDate',
        'lastDate',
        'startMinute',
        'durationMinutes',
        'skipReasons',
      ],
      internal: ['userId', 'processedThrough', 'offerRenewalAt'],
    }),
    declareDeletedRows(waitlistEntries, {
      owner: waitlistEntries.userId,
      exported: ['id', 'buildingId', 'date', 'start', 'end', 'feature', 'expiresAt'],
      internal: ['userId', 'sequence'],
      counts: { waitingListEntries: ALL_ROWS },
    }),
  ],

  onRequest: async (transaction, { userId, buildingIds }) => {
    for (const buildingId of buildingIds) {
      await cancelFutureBookings(transaction, { buildingId, userId });
    }
  },
};
