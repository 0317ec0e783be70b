export interface Pin {
  lat: number;
  lng: number;
  label: string;
}

/** These schemes open whichever maps app the phone has, and name no provider's site. */
export function mapsAddress({ lat, lng, label }: Pin, isApple: boolean): string {
  const [place, name] = [`${lat.toFixed(6)},${lng.toFixed(6)}`, encodeURIComponent(label)];
  return isApple ? `maps://?ll=${place}&q=${name}` : `geo:${place}?q=${place}(${name})`;
}
