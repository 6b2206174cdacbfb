import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { getCoordinates } from '../../../domain/coordinates';
import type { Apiary } from '../../../domain/records/registry';
import { HOUR_MS, SECOND_MS } from '../../../domain/time';
import { BLANK_WEATHER, type Weather } from '../../../domain/weather';
import { useAccount, useDevice, useIsOnline } from '../../data/contexts';
import type { VisitForm } from './use-visit-form';

const WEATHER_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Keeps the form's weather equal to that of the apiary's pin at the visit's time, until the user edits it.
 * Returns the function that fills it on request, or null when that is not possible.
 */
export function useWeatherFill({ control, setValue }: VisitForm, apiary: Apiary | null): (() => void) | null {
  const { api } = useAccount();
  const { location } = useDevice();
  const isOnline = useIsOnline();
  const [at, isManual, filledHour] = useWatch({ control, name: ['at', 'isWeatherManual', 'weatherFilledFor'] });
  const [requestCount, setRequestCount] = useState(0);
  const coordinates = apiary && getCoordinates(apiary);
  const hour = Math.round(at / HOUR_MS) * HOUR_MS;

  async function fetchWeather(): Promise<Weather | null> {
    if (requestCount === 0 && (await location.isPermissionDenied())) return null;
    return api.requestJson(`/weather?lat=${coordinates?.lat}&lon=${coordinates?.lon}&at=${hour}`, {
      timeoutMs: WEATHER_TIMEOUT_MS,
    });
  }

  const { data: weather } = useQuery({
    queryKey: ['weather', coordinates, hour, requestCount],
    queryFn: coordinates && !isManual ? fetchWeather : skipToken,
    gcTime: 0,
  });

  useEffect(() => {
    const isOutdated = filledHour !== null && filledHour !== hour;
    if (isManual || !(weather || isOutdated)) return;
    setValue('weather', weather ?? BLANK_WEATHER);
    setValue('weatherFilledFor', weather ? hour : null);
  }, [weather, hour, filledHour, isManual, setValue]);

  if (!coordinates || !isOnline) return null;
  return () => {
    setValue('isWeatherManual', false);
    setRequestCount(requestCount + 1);
  };
}
