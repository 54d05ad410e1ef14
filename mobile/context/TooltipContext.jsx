import { createContext, useContext, useEffect, useState } from 'react';
import { Tooltip } from '../components/Tooltip';

const TOOLTIP_DURATION_MS = 2_500;

const TooltipContext = createContext(null);

export function TooltipProvider({ children }) {
  const [tooltip, setTooltip] = useState(null);

  useEffect(() => {
    if (!tooltip) return undefined;
    const timer = setTimeout(() => setTooltip(null), TOOLTIP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tooltip]);

  return (
    <TooltipContext value={setTooltip}>
      {children}
      {tooltip && <Tooltip {...tooltip} />}
    </TooltipContext>
  );
}

/** Returns `showTooltip({ message, pageX, pageY })`. */
export function useTooltip() {
  return useContext(TooltipContext);
}
