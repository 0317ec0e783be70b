import { expect, test } from 'vitest';
import { appLink, nativeAppLink, readAppLink } from '../../src';

const server = 'https://tyres.example.com';

test.each([
  ['tyres.example.com', server],
  [' Tyres.Example.com. ', server],
  ['HTTPS://tyres.example.com:443/', server],
  ['https://tyres.example.com/portal/defects?status=open', server],
  ['tyres.example.com:8443/app', `${server}:8443`],
  ['http://192.0.2.7:8080', 'http://192.0.2.7:8080'],
  ['https://[2001:db8::1]/app/', 'https://[2001:db8::1]'],
  ['https://tyres.example.com/?server=other.example.com', server],
])('%j names the server %s', (typed, origin) => {
  expect(readAppLink(typed)).toEqual({ server: origin, email: null });
});

test.each([
  '',
  'https://',
  'tyres example.com',
  'inspector@example.com',
  'https://tyres.example.com@other.example.com',
  'https://tyres.example.com\\@other.example.com',
  'https://tyrés.example.com',
  'tyres.example.com:99999',
  'ftp://tyres.example.com',
  'fleettyres://join',
  'fleettyres://join?server=javascript:alert(1)',
])('%j names no server', (typed) => {
  expect(readAppLink(typed)).toBeNull();
});

test('both kinds of link carry the server and an address with a plus sign', () => {
  const email = "sample+o'yard@example.com";
  expect(readAppLink(appLink(`${server}/`, email))).toEqual({ server, email });
  expect(readAppLink(nativeAppLink({ server, email }))).toEqual({ server, email });
});

test('the part of a link that reaches the server names nobody', () => {
  expect(appLink(server, 'inspector@example.com').split('#')[0]).toBe(appLink(server));
  expect(appLink(server)).toBe('https://tyres.example.com/app/');
});
