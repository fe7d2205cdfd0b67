/** The forecasts are licensed CC BY 4.0, which asks for this link wherever they are shown. */
export const WEATHER_CREDIT = "Weather data by Open-Meteo.com";
export const WEATHER_CREDIT_URL = "https://open-meteo.com/";
