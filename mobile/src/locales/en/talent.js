export default {
  title: 'Talent',
  one: 'Résumé',
  allCities: 'All cities',
  category: 'Kind of work',
  allWork: 'All',
  anyWork: 'Open to any work',
  order: 'Latest refresh first',
  clear: 'Clear filters',
  empty: {
    title: 'Nobody here yet',
    text: 'Only people who chose to be found are listed. Look again later.',
  },
  chat: 'Start a chat',
  chooseJob: 'Which job is it about?',
  needsLiveJob: 'A chat is about one of your live jobs. Post one first.',
  disclosed: 'This person can see that your company opened their résumé.',
};
