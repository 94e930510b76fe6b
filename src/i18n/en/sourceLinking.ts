export const sourceLinking = {
  unknown: '“{{name}}” is not one of your sources yet',
  unnamed: 'Which source pays for these?',
  link: 'Link to a source',
  create: 'Create source',
  createAll: 'Create all {{count}} sources',
  rename: 'Rename the new source',
  newSource: 'New source',
  writtenAs: 'Written as “{{name}}”',
  unnamedRows: 'Used where no source is named',
  nameLabel: 'Name',
  nameHint: 'You can set its payment deadline later, in Settings.',
  nameRequired: 'Enter the name of the source.',
};
