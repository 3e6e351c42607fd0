import type { Phrases } from './en';

// It is handed the English, since importing that would put it in a script that every language waits for.
export default (en: Phrases): Phrases => ({
  ...en,
  onboarding: {
    ...en.onboarding,
    message: 'Check off a chore and it comes back by itself when it is next due.',
  },
  rooms: { ...en.rooms, color: 'Color' },
  room: { ...en.room, takesBackAll: 'Not done takes back each of these check marks.' },
  pause: {
    ...en.pause,
    explanation:
      'Until this day nothing there is due, late or in a reminder. You can still check things off.',
  },
  people: {
    ...en.people,
    askMessage: 'What you check off then counts for you, and your reminder leaves out the others’ turns.',
  },
  roomType: { ...en.roomType, garden: 'Yard' },
  icon: { ...en.icon, restaurant: 'Silverware' },
});
