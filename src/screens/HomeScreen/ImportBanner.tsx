import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useSetting } from '../../hooks/useSetting';
import { truncateText } from '../../utils/truncateText';

const MAX_TITLES_LENGTH = 80;

/** Reports an import that was interrupted and has since finished, perhaps in the background. */
export function ImportBanner(): ReactNode {
  const [report, setReport] = useSetting('resumedImportReport');
  if (!report) return null;

  const titles = truncateText(report.failedTitles.join(', '), MAX_TITLES_LENGTH);
  return (
    <Banner
      icon={FileUp}
      title="Import finished"
      detail={titles ? `couldn’t add ${titles}` : undefined}
      action={{ label: 'Dismiss', onPress: () => setReport(null) }}
    />
  );
}
