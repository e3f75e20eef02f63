import { isEqual } from 'es-toolkit';
import { useState } from 'react';

/** Returns the same reference for as long as `value` stays deeply equal. */
export function useStableValue<Value extends object>(value: Value): Value {
    const [stableValue, setStableValue] = useState(value);
    if (isEqual(value, stableValue)) return stableValue;
    setStableValue(value);
    return value;
}
