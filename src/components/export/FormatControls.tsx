import { BITRATE_RANGE_MBPS } from '@mosh-engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionTiles } from '@/components/ui/OptionTiles';
import { Panel } from '@/components/ui/Panel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderRow } from '@/components/ui/SliderRow';
import { type ColorName, COLORS, tw } from '@/constants/theme';
import {
    ASPECTS,
    findPreset,
    PRESET_BITRATES_MBPS,
    QUALITY_OPTIONS,
    setExportBitrate,
} from '@/domain/exportSettings';
import { type ExportAspect, type Project, projectSchema } from '@/domain/project';
import { useProjectEdits } from '@/hooks/useProjectEdits';
import { useIsNarrow } from '@/hooks/useScreenSize';

const SQUARE_ICON_EDGE = 16;

function renderAspectIcon(aspect: ExportAspect, color: ColorName): ReactElement {
    // Every aspect's outline has the same area.
    const scale = Math.sqrt(ASPECTS[aspect].ratio);
    const size = { width: SQUARE_ICON_EDGE * scale, height: SQUARE_ICON_EDGE / scale };
    return (
        <View style={tw`h-5.5 justify-center`}>
            <View style={[tw`rounded border-[1.5px]`, size, { borderColor: COLORS[color] }]} />
        </View>
    );
}

interface FormatControlsProps {
    project: Project;
    /** For controls that lie on a sheet. */
    isRaised?: boolean;
}

/** Aspect, quality preset and bitrate, saved with the project. */
export function FormatControls({ project, isRaised = false }: FormatControlsProps): ReactElement {
    const { editProject } = useProjectEdits(project.id);
    const separator = useIsNarrow() ? '\n' : ' ';
    const aspectOptions = projectSchema.shape.exportAspect.options.map((value) => ({
        value,
        label: ASPECTS[value].name + separator + ASPECTS[value].ratioLabel,
    }));

    function changeBitrate(bitrateMbps: number): void {
        editProject((current) => setExportBitrate(current, bitrateMbps));
    }

    return (
        <>
            <OptionTiles
                label="Aspect"
                options={aspectOptions}
                value={project.exportAspect}
                onChange={(exportAspect) =>
                    editProject((current) => ({ ...current, exportAspect }))
                }
                renderIcon={renderAspectIcon}
                isRaised={isRaised}
            />
            <Panel style={tw.style('gap-3 px-4 pt-3', isRaised && 'bg-surfaceRaised')}>
                <SegmentedControl
                    label="Quality"
                    options={QUALITY_OPTIONS}
                    value={findPreset(project.exportBitrateMbps)}
                    onChange={(quality) => changeBitrate(PRESET_BITRATES_MBPS[quality])}
                    style={tw`bg-background`}
                />
                <SliderRow
                    label="Bitrate"
                    value={project.exportBitrateMbps}
                    range={BITRATE_RANGE_MBPS}
                    step={1}
                    formatValue={(mbps) =>
                        findPreset(mbps) ? `${mbps} Mbps` : `Custom · ${mbps} Mbps`
                    }
                    onCommit={changeBitrate}
                />
            </Panel>
        </>
    );
}
