import {useState} from 'react';
import {startDay} from '@/domain/day/dayCommands';
import {perform} from '@/entities/ledger/model/perform';
import {askForLocation} from '@/entities/track/model/askForLocation';
import {
  useOdometerEntry,
  type OdometerEntry,
} from '@/entities/workday/model/useOdometerEntry';

interface StartDayForm {
  vehicleId: string;
  setVehicleId: (id: string) => void;
  vehicleMissing: boolean;
  trailerId: string | null;
  setTrailerId: (id: string | null) => void;
  odometer: OdometerEntry;
  start: () => void;
}

export function useStartDay(): StartDayForm {
  const [vehicleId, setVehicleId] = useState('');
  const [trailerId, setTrailerId] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const odometer = useOdometerEntry({
    slot: {source: 'start', vehicleId},
    value: null,
    onChange: async (startOdometer, disputedOdometer) => {
      if (startOdometer === null) return;
      const outcome = await perform(
        startDay({vehicleId, trailerId, startOdometer, disputedOdometer}),
      );
      if (outcome.type === 'refused') return outcome;
      if (outcome.type === 'accepted') void askForLocation();
    },
  });

  return {
    vehicleId,
    setVehicleId,
    vehicleMissing: tried && !vehicleId,
    trailerId,
    setTrailerId,
    odometer,
    start: () => {
      setTried(true);
      if (vehicleId) void odometer.submit();
    },
  };
}
