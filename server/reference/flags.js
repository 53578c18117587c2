/** The app draws the patterned flags by these ids, and any other in its plain colour. */
export const FLAGS = [
  {
    id: 'green',
    name: 'Green',
    colourHex: '#009a44',
    meaning:
      'The track is clear. It ends a yellow-flag zone, and drivers may race again.',
  },
  {
    id: 'yellow',
    name: 'Yellow',
    colourHex: '#ffd500',
    meaning:
      'There is a hazard on or beside the track. Drivers must slow down and may not overtake.',
  },
  {
    id: 'double-yellow',
    name: 'Double yellow',
    colourHex: '#ffd500',
    meaning:
      'The track is partly or wholly blocked, or marshals are working on or beside it. Drivers must slow right down, be ready to stop, and may not overtake.',
  },
  {
    id: 'red',
    name: 'Red',
    colourHex: '#e10600',
    meaning:
      'The session is stopped. Drivers slow down and return to the pit lane without overtaking.',
  },
  {
    id: 'blue',
    name: 'Blue',
    colourHex: '#0067d6',
    meaning:
      'A faster car is close behind. In a race, the driver is about to be lapped and must let it by.',
  },
  {
    id: 'yellow-red-striped',
    name: 'Yellow and red stripes',
    colourHex: '#ffd500',
    meaning: 'The track ahead is slippery, usually from oil or water.',
  },
  {
    id: 'white',
    name: 'White',
    colourHex: '#ffffff',
    meaning: 'A much slower vehicle is on the track ahead.',
  },
  {
    id: 'black-white',
    name: 'Black and white',
    colourHex: '#000000',
    meaning:
      'A warning for unsporting driving, shown with the number of the car.',
  },
  {
    id: 'black-orange',
    name: 'Black with an orange disc',
    colourHex: '#000000',
    meaning:
      'The numbered car has a fault that may endanger its driver or others, and must come into the pits.',
  },
  {
    id: 'black',
    name: 'Black',
    colourHex: '#000000',
    meaning: 'The numbered car is disqualified and must return to the pits.',
  },
  {
    id: 'chequered',
    name: 'Chequered',
    colourHex: '#000000',
    meaning:
      'The session is over. In a race it is shown first to the winner, then to each car that follows.',
  },
];
