export const floorPlans = {
  title: 'Floor plans',
  noFloor: 'Unnamed floor',
  planOf: 'Plan of {{floor}}',
  book: {
    showPlan: 'Show on plan',
    showList: 'Show as list',
    freeCount: '{{floor}} · {{freeCount}} of {{total}} free',
    hint: 'Choose a pin to see its details and book it.',
    notPlaced: 'Not on a plan',
    status: { free: 'Free', taken: 'Taken', own: 'Yours' },
    viewBooking: 'View',
  },
  noResources: {
    title: 'No floors yet',
    message:
      'Add rooms, offices or parking spaces first. Each of their floors can then have a plan.',
    action: 'Set up resources',
  },
  image: {
    none: 'No plan for {{floor}} yet',
    hint: 'Upload a PNG, JPEG or WebP picture of up to {{megabytes}} MB, and people can book from it.',
    upload: 'Upload a picture',
    replace: 'Replace picture',
    saved: 'The picture was saved',
    errors: {
      unsupported_type:
        "That file isn't a picture that Lintel can read. Choose a PNG, JPEG or WebP image; save a PDF as one first.",
      too_large: 'That picture is too large. Save it with fewer pixels, at up to {{megabytes}} MB.',
    },
  },
  editor: {
    hint: 'Changes are saved as you make them.',
    notPlaced: 'Not placed · {{count}}',
    placed: 'On the plan · {{count}}',
    placeHint: 'Tap or click its spot on the plan.',
    moveHint: 'Drag its pin, tap a new spot or use the arrows.',
    placeInCenter: 'Place in the middle',
    remove: 'Take off the plan',
    position: '{{name}}, {{x}}% from the left, {{y}}% from the top',
    move: { left: 'Move left', up: 'Move up', down: 'Move down', right: 'Move right' },
  },
  deletion: {
    label: 'Delete plan',
    title: 'Delete the plan of {{floor}}?',
    message: 'Its picture and pins are deleted. The resources and their bookings stay.',
    done: 'The plan was deleted',
  },
};

export const floorPlanErrors = {
  floor_mismatch: 'This resource has moved to another floor.',
  image_too_small: 'That picture is too small. Choose one of at least 300 × 300 pixels.',
};
