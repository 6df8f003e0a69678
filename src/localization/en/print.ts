export const print = {
  title: 'Print',
  all: 'Print all boards',
  sharePdf: 'Share as PDF',
  pages_one: '{{count}} page, to use as a stand-by board.',
  pages_other: '{{count}} pages, one for each board.',
  paper: 'Paper size',
  papers: {
    a4: 'A4',
    letter: 'Letter',
  },
  allName: 'Sayso boards',
  preparing: 'Preparing the pages',
  failed: "The pages couldn't be made. Free up some space, then try again.",
  tooLarge:
    'These boards have too many photos to print at once. Print them one at a time from Boards.',
};
