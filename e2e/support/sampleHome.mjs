const ticked = (time) => ({ lastDoneAt: `2027-01-06T${time}:00.000Z`, prevDueDate: '2027-01-06' });
const daily = (name, fields) => ({ name, recurrence: 'daily', ...fields });

/** A lived-in home on 6 January 2027. */
export const SAMPLE_HOME = {
  Kitchen: [
    { name: 'Descale the kettle', recurrence: 'monthly', dueDate: '2027-01-03' },
    daily('Empty the bin', { interval: 2 }),
    daily('Wipe the worktops'),
    'Mop the floor',
    { name: 'Clean the oven', recurrence: 'monthly', interval: 3, dueDate: '2027-02-02' },
    daily('Wash the dishes', { dueDate: '2027-01-07', ...ticked('13:00') }),
  ],
  Bathroom: {
    type: 'bathroom',
    color: '#256FA3',
    icon: 'water',
    chores: [
      { name: 'Wash the bath mat', interval: 2, dueDate: '2027-01-11' },
      daily('Wipe the sink'),
      'Scrub the shower',
    ],
  },
  Laundry: { type: 'laundry', color: '#7B4FAD', icon: 'shirt', chores: ['Wash the towels'] },
  Bedroom: {
    type: 'bedroom',
    color: '#B03F78',
    icon: 'bed',
    chores: [{ name: 'Change the sheets', dueDate: '2027-01-09' }],
  },
  'Living room': {
    type: 'living',
    color: '#AD5417',
    icon: 'tv',
    chores: [{ name: 'Water the plants', dueDate: '2027-01-08' }],
  },
  Garden: { type: 'garden', color: '#667320', icon: 'leaf' },
};
