/** Rows as `drawPaper` takes them. The businesses are made up. */

export const TAXI = [
  '#Harbor Cab',
  'Seattle, WA 98101',
  '03/04/26|21:47',
  'Distance|6.40 mi',
  'Fare|$21.50',
  'Tolls|$3.25',
  'Tip|$4.95',
  'Total|$29.70',
  'VISA ****4242|$29.70',
];

export const FUEL = [
  '#Ridge Fuel',
  'Boise, ID 83702',
  '02/27/2026|08:12',
  'Pump 4|Unleaded',
  'Gallons|12.406',
  'Price/Gal|$3.459',
  'Fuel Total|$42.91',
  'Debit|$42.91',
];

export const PARKING = [
  '#Parkhaus Nord',
  'Einfahrt|01.03.26 18:05',
  'Ausfahrt|02.03.26 09:40',
  'Betrag|18,50 EUR',
  'inkl. 19% MwSt|2,95 EUR',
  'Gegeben|20,00 EUR',
  'Rückgeld|1,50 EUR',
];

export const AIRLINE = [
  '#Northwind Airways',
  'Passenger receipt|',
  'Date of issue: 12 Feb 2026|',
  'Flight NW 214|02 Mar 2026 07:15',
  'Fare|USD 318.00',
  'Taxes and fees|USD 64.40',
  'Total|USD 382.40',
  'Paid by Mastercard ending in 5100|',
];

const HOTEL_HEAD = ['#Lakeview Hotel', 'Arrival: 02/23/26|Departure: 02/26/26'];
const night = (day: string): string[] => [`${day} Room|189.00`, `${day} Room tax|27.41`];
export const HOTEL = [
  [...HOTEL_HEAD, ...night('02/23/26'), 'Page 1 of 3'],
  [...HOTEL_HEAD, ...night('02/24/26'), 'Page 2 of 3'],
  [...HOTEL_HEAD, ...night('02/25/26'), 'Total|649.23', 'Visa|-649.23', 'Balance|0.00'],
];

export const CAFE = [
  '#Juniper Cafe',
  '03/01/2026|12:41',
  'Lentil soup|9.50',
  'Trout salad|17.00',
  'Subtotal|26.50',
  'Tax|2.20',
  'Total|28.70',
];

export const TIPPED_BY_HAND = [...CAFE, 'Tip|~6.00', 'Total|~34.70', '@signature'];

export const LONG_ROLL = [
  '#Depot Supplies',
  '02/20/2026|16:03',
  ...Array.from({ length: 150 }, (_, index) => `Cable tie ${index + 1}|1.25`),
  'Subtotal|187.50',
  'Tax|15.00',
  'Total|202.50',
];

export const POSTER = ['#Quiet please', 'Meetings are in progress', 'on this floor', 'Thank you'];
