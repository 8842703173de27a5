export const resourceImport = {
  title: 'Import resources',
  label: 'Import',
  intro: {
    title: 'Set up from a spreadsheet',
    message:
      'Fill in the template, or your own list, and save it as CSV UTF-8. You see every change before it is made.',
  },
  chooseFile: 'Choose a file',
  chooseAnother: 'Choose another file',
  downloadTemplate: 'Get the template',
  columnsTitle: 'The columns',
  columnHints: {
    type: 'Write room, office or parking.',
    name: 'Use up to {{maxNameLength}} characters.',
    floor: 'Use a number, or up to {{maxFloorLength}} characters.',
    capacity: 'Give the seats, from 1 to {{maxCapacity}}.',
    equipment:
      'List up to {{maxEquipmentItems}} items, each within {{maxEquipmentLength}} characters.',
    active: 'Write yes or no.',
  },
  optional: 'Optional',
  roomsOnly: 'For rooms',
  matching:
    'A row with the type, floor and name of an existing resource updates it. An import deletes nothing.',
  line: 'Line',
  lineNumber: 'Line {{line}}',
  resource: 'Resource',
  notes: 'Notes',
  result: 'Result',
  unnamed: 'Needs a name',
  actions: { create: 'New', update: 'Changed', unchanged: 'Unchanged', invalid: 'Problem' },
  counts: {
    create: '{{count, number}} new',
    update: '{{count, number}} changed',
    unchanged: '{{count, number}} unchanged',
    invalid: '{{count, number}} to fix',
  },
  rowCount_one: '{{count}} row',
  rowCount_other: '{{count, number}} rows',
  changes: 'Changes {{columns}}.',
  deactivates: 'Will be deactivated.',
  reactivates: 'Will be reactivated.',
  hasProblems_one: '{{count}} line has a problem. Fix it in your file, then choose the file again.',
  hasProblems_other:
    '{{count, number}} lines have problems. Fix them in your file, then choose the file again.',
  deactivationWarning_one:
    '{{count}} resource will be deactivated. Its upcoming bookings stay, and their owners are told.',
  deactivationWarning_other:
    '{{count, number}} resources will be deactivated. Their upcoming bookings stay, and the owners are told.',
  ignoredColumns: "These columns aren't imported: {{columns}}.",
  noRows: 'This file has no rows below its header.',
  noChanges: 'Everything in this file is already set up.',
  confirm_one: 'Import {{count}} resource',
  confirm_other: 'Import {{count, number}} resources',
  done_one: '{{count}} resource was imported',
  done_other: '{{count, number}} resources were imported',
  problems: {
    required: 'Fill in the {{column}}.',
    duplicate: 'Line {{firstLine}} has the same type, floor and name.',
    extra_cells:
      'This line has more cells than the header. Put quotation marks around text that has a comma or semicolon.',
    unmatched_quote: "A quotation mark on this line isn't closed properly.",
    invalid: "“{{value}}” doesn't fit the {{column}} column. {{hint}}",
  },
  fileErrors: {
    notUtf8:
      "This isn't a CSV UTF-8 file. In Excel, choose File, Save As and “CSV UTF-8”. In Numbers or Google Sheets, export it as CSV.",
    tooLarge:
      'A file can have up to {{maxRowCount, number}} rows and {{maxSizeMb}} MB. Split it, and import each part.',
    missingColumns:
      'The header row needs the columns type, name and floor. Missing from this file: {{columns}}.',
    repeatedColumns: 'The header row has these columns more than once: {{columns}}.',
  },
};

export const numberedRun = {
  label: 'Add several',
  title: {
    room: 'Add several rooms',
    office: 'Add several offices or desks',
    parking: 'Add several spaces',
  },
  subtitle: 'Name the first and the last. We number the rest.',
  firstName: { label: 'From', room: 'Room 1', office: 'Desk 1', parking: 'P01' },
  lastName: { label: 'To', room: 'Room 12', office: 'Desk 120', parking: 'P80' },
  problems: {
    not_a_run: 'Change only the number, as in P01 and P80.',
    reversed: 'Use a higher number than the first.',
    too_long: 'Add at most {{limit, number}} at a time.',
  },
  preview: 'Adds {{names}}',
  confirm: 'Add {{count, number}}',
  done: {
    room_one: '{{count}} room was added',
    room_other: '{{count, number}} rooms were added',
    office_one: '{{count}} office or desk was added',
    office_other: '{{count, number}} offices or desks were added',
    parking_one: '{{count}} parking space was added',
    parking_other: '{{count, number}} parking spaces were added',
  },
  skipped_one: '{{count}} is already on that floor, and stays as it is.',
  skipped_other: '{{count, number}} are already on that floor, and stay as they are.',
};
