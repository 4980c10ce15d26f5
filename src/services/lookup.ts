export interface City {
  name: string;
  region: string;
  country: string;
  lat: number;
  lon: number;
}

export interface Weather {
  tempC: number;
  /** In plain English: "rain", "partly cloudy". */
  condition: string;
}

/** Each call resolves to undefined when there is no such entry, and rejects when out of reach. */
export interface Lookup {
  fact(question: string): Promise<string | undefined>;
  geocode(city: string): Promise<City | undefined>;
  weather(lat: number, lon: number): Promise<Weather>;
}
