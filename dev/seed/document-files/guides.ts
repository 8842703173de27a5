import type { Guide } from './render-guide';

export const FIRE_GUIDE: Guide = {
  folder: 'safety',
  title: 'Fire and evacuation',
  summary: 'What to do when the alarm sounds, on any floor and at any hour.',
  steps: [
    [
      'Raise the alarm',
      'If you see fire or smoke, press the red call point beside the nearest stairs, then call 112.',
    ],
    [
      'Leave at once',
      'Do not stop for bags or laptops. Close each door behind you, and take your visitors along.',
    ],
    [
      'Use the stairs',
      'Follow the green signs to the east or west stairs. The lifts stop when the alarm sounds.',
    ],
    [
      'Wait in a refuge if you need to',
      'Each stair landing has a fireproof refuge with an intercom to the fire wardens.',
    ],
    [
      'Go to the assembly point',
      'Cross Quay Street to the harbour steps, and report to the warden in the yellow vest.',
    ],
  ],
  note: 'Nobody goes back inside until a fire warden says so, even if the alarm has stopped.',
  facts: [
    ['Emergency', '112'],
    ['Assembly point', 'Harbour steps'],
    ['Alarm test', 'Mondays, 09:00'],
  ],
};

export const GUIDES: Guide[] = [
  FIRE_GUIDE,
  {
    folder: 'safety',
    title: 'First aid',
    summary: 'How to get help quickly, and where the equipment is kept.',
    steps: [
      ['Check that it is safe', 'Look out for live cables, spills and traffic before you go near.'],
      [
        'Call for help',
        'In an emergency call 112 first. Then ask someone to tell reception, who will send a first aider.',
      ],
      [
        'Fetch the equipment',
        'Every kitchen has a green first aid box. The defibrillator hangs beside the reception desk.',
      ],
      ['Stay with the person', 'Follow what the emergency operator tells you until help arrives.'],
      [
        'Report it',
        'Tell a building manager about every accident on the same day, however small it seems.',
      ],
    ],
    note: 'Anyone may use the defibrillator. Open the lid, and it speaks each step aloud.',
    facts: [
      ['Emergency', '112'],
      ['Reception', 'Extension 100'],
      ['First aid room', 'Ground floor'],
    ],
  },
  {
    folder: 'manuals',
    title: 'Meeting room screens',
    summary: 'Share your laptop and start a video call in under a minute.',
    steps: [
      [
        'Wake the screen',
        'Tap the panel on the table. The screen and the speakers switch on together.',
      ],
      [
        'Plug in',
        'The USB-C cable carries picture, sound and power. An HDMI adapter is in the drawer.',
      ],
      [
        'Choose the room camera',
        'In Harbour and Quay, select "Room bar" as the camera, microphone and speaker of your call.',
      ],
      [
        'If there is no picture',
        'Unplug the cable, hold Source on the panel for three seconds, and plug in again.',
      ],
      [
        'Leave it ready',
        'Put the cable back in its holder. The screen switches itself off after ten minutes.',
      ],
    ],
    note: 'Still stuck? Choose Get help in Lintel, pick IT and name the room.',
    facts: [
      ['Connector', 'USB-C or HDMI'],
      ['Laptop charging', 'Up to 65 W'],
      ['Resolution', '3840 × 2160'],
    ],
  },
  {
    folder: 'manuals',
    title: 'EV chargers',
    summary: 'Charging your car in spaces P03 to P06 of the garage.',
    steps: [
      ['Book a space', 'In Lintel, open Book, choose Parking and filter by EV charger.'],
      [
        'Connect your cable',
        'Plug it into the car first and the charger second. The ring turns white.',
      ],
      [
        'Hold your badge to the reader',
        'The cable locks, and the ring pulses blue for as long as the car is charging.',
      ],
      [
        'Finish',
        'Hold the same badge to the reader again. The ring turns green and releases the cable.',
      ],
    ],
    note: 'A red ring means a fault. Do not force the cable; send a help request instead.',
    facts: [
      ['Socket', 'Type 2'],
      ['Power', '11 kW'],
      ['Spaces', 'P03 to P06'],
    ],
  },
  {
    folder: 'manuals',
    title: 'Printing and scanning',
    summary: 'Send from your desk, and collect at any printer in the building.',
    steps: [
      [
        'Send your pages',
        'Print to the queue named "Alder House". It is double-sided unless you change it.',
      ],
      ['Collect them', 'Hold your badge to the reader of any printer, and tap Print all.'],
      [
        'Scan',
        'Lay the pages face up in the feeder and tap Scan to me. The PDF arrives by e-mail.',
      ],
      [
        'Clear a jam',
        'Open the door that the display shows, and pull the sheet out slowly with both hands.',
      ],
    ],
    note: 'Jobs that nobody collects are deleted after 24 hours.',
    facts: [
      ['Printers', 'Floors 2 and 3'],
      ['Paper', 'A4 and A3'],
      ['Spare paper', 'Under the printer'],
    ],
  },
];
