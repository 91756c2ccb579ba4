export { Barbell } from './barbell';
export { PlateButton, PlateList } from './plates';
