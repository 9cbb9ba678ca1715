/** A stock location is this value or the id of a truck's technician. */
export const SHOP_LOCATION = 'shop';

export function getTruckUserId(location: string): string | null {
  return location === SHOP_LOCATION ? null : location;
}

export function formatLocation(truckUserName: string): string {
  return truckUserName ? `Truck: ${truckUserName}` : 'Shop';
}
