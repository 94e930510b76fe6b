export const calendar = {
  emptyDay: { title: 'Nothing on this day', message: 'Tap to add a shift' },
  export: {
    title: 'Export shifts',
    upcoming: 'From today on',
    all: 'All shifts',
    explanation:
      'An .ics file for your calendar app, with each shift’s source and times. Amounts and notes stay out of it.',
    empty: 'You have no shifts yet. Add one, then send it to your calendar app from here.',
    fileName: 'shifts',
    failed: "Couldn't share the file. Try again.",
  },
  guide: {
    dots: {
      title: 'A dot for each shift',
      message:
        'Dots have the color of their source, and a ring is another kind of entry. Tap a day to list them. Swipe or use the arrows to change month.',
    },
    add: {
      title: 'Hold a day to add',
      message:
        'Touch and hold a day to add an entry on it, or select it and tap +. For a fixed shift, use “Repeat” on the form.',
    },
    scan: {
      title: 'Photograph your schedule',
      message: 'The camera reads the month’s shifts, and you review them before anything is saved.',
    },
    export: {
      title: 'Take your shifts along',
      message:
        'The button at the top left sends your shifts to your calendar app, without amounts.',
    },
  },
};
