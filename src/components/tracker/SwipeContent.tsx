// On a phone, Gesture Handler cancels a press as soon as a swipe starts.
export { Fragment as SwipeContent } from 'react';
