import { expect, test } from 'vitest';
import { createMapChannel } from './createMapChannel';

const center = { lat: 44.3, lng: -69.8 };
const bounds = { south: 44, west: -70, north: 45, east: -69 };
const initialState = { pins: [], selectedPinId: null, ring: { center, radiusKm: 25 } };

function setUpChannel({ isReady }) {
  const sentMessages = [];
  const postMessage = json => sentMessages.push(JSON.parse(json));
  const channel = createMapChannel({ settings: {}, initialState, postMessage });
  const receiveMessage = message => channel.receiveMessage(JSON.stringify(message));
  if (isReady) receiveMessage({ type: 'ready' });
  sentMessages.length = 0;
  return { channel, sentMessages, receiveMessage };
}

test('changes made before the page is ready arrive in one initialize message', () => {
  const { channel, sentMessages, receiveMessage } = setUpChannel({ isReady: false });
  const state = { ...initialState, selectedPinId: 'p1' };
  channel.setState(state);
  channel.moveCamera({ type: 'fit', bounds });
  receiveMessage({ type: 'ready' });
  expect(sentMessages).toEqual([
    { type: 'initialize', settings: {}, state, camera: { type: 'fit', bounds } },
  ]);
});

test('an update holds only the values that changed', () => {
  const { channel, sentMessages } = setUpChannel({ isReady: true });
  channel.setState({ ...initialState, ring: { center, radiusKm: 25 }, selectedPinId: 'p1' });
  expect(sentMessages).toEqual([{ type: 'update', state: { selectedPinId: 'p1' } }]);
});

test('a restarted page gets the last reported view', () => {
  const { channel, sentMessages, receiveMessage } = setUpChannel({ isReady: true });
  receiveMessage({ type: 'viewChange', view: { center, zoom: 11.5, isUserMove: true } });
  channel.disconnectPage();
  receiveMessage({ type: 'ready' });
  expect(sentMessages[0].camera).toEqual({ type: 'center', center, zoom: 11.5 });
});

test('a frame set while the page is down replaces the last reported view', () => {
  const { channel, sentMessages, receiveMessage } = setUpChannel({ isReady: true });
  receiveMessage({ type: 'viewChange', view: { center, zoom: 11.5, isUserMove: true } });
  channel.disconnectPage();
  channel.moveCamera({ type: 'fit', bounds });
  receiveMessage({ type: 'ready' });
  expect(sentMessages[0].camera).toEqual({ type: 'fit', bounds });
});
