import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import type { ProjectScreenProps } from '@/components/app/ProjectRoute';
import { Screen } from '@/components/ui/Screen';
import { isRenderable } from '@/domain/sequence';
import { useStores } from '@/hooks/useApp';
import { useSequence } from '@/hooks/useSequence';

import { ExportFailure } from './ExportFailure';
import { ExportProgress } from './ExportProgress';
import { ExportResult } from './ExportResult';
import { ExportSettings } from './ExportSettings';
import { NothingToExport } from './NothingToExport';

export function ExportScreen({ project }: ProjectScreenProps): ReactElement {
    const { exporter, editor } = useStores();
    const job = useStore(exporter, (state) => state.job);
    const sequence = useSequence(project);

    useEffect(() => exporter.closeJob, [exporter]);

    function startExport(): void {
        // If a source has gone missing, a retry renders without it.
        void exporter
            .startExport(sequence, project.name)
            .then(() => editor.checkSources(project.id));
    }

    function renderContent(): ReactElement {
        if (job?.outputPath)
            return (
                <ExportResult project={project} sequence={sequence} outputPath={job.outputPath} />
            );
        if (!isRenderable(sequence)) return <NothingToExport sequence={sequence} />;
        if (!job)
            return <ExportSettings project={project} sequence={sequence} onRender={startExport} />;
        if (job.errorCode) {
            return (
                <ExportFailure
                    sequence={sequence}
                    errorCode={job.errorCode}
                    clipIndex={job.clipIndex}
                    onRetry={startExport}
                    onChangeSettings={exporter.closeJob}
                />
            );
        }
        return (
            <ExportProgress
                project={project}
                sequence={sequence}
                job={job}
                onCancel={exporter.closeJob}
            />
        );
    }

    return <Screen>{renderContent()}</Screen>;
}
