/** The sockets that receive an event: those in `rooms` whose session meets `membership`. */
export interface Audience {
  rooms: string[];
  /** When set, a recipient must be an active member of this building at the time of delivery. */
  membership?: { buildingId: string; managersOnly?: boolean };
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getBuildingRoom(buildingId: string): string {
  return `building:${buildingId}`;
}

export function targetUsers(userIds: string[]): Audience {
  return { rooms: userIds.map(getUserRoom) };
}

export function targetMembers(buildingId: string): Audience {
  return { rooms: [getBuildingRoom(buildingId)], membership: { buildingId } };
}

export function targetManagers(buildingId: string): Audience {
  return { rooms: [getBuildingRoom(buildingId)], membership: { buildingId, managersOnly: true } };
}
