import { parseScenarios } from './scenarios';

it('merges comma-separated and repeated scenario parameters', () => {
    const scenarios = parseScenarios('?scenario=low-storage,slow-files&scenario=notch');

    expect([...scenarios]).toEqual(['low-storage', 'slow-files', 'notch']);
});

it('lists the valid names in the error for an unknown scenario', () => {
    expect(() => parseScenarios('?scenario=camera-denyed')).toThrow('camera-denied');
});
