import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { HistoryList } from '@/components/history/HistoryList';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useExport } from '@/hooks/use-export';
import { useHistory } from '@/hooks/use-history';

export default function HistoryScreen(): ReactElement {
  const { firstDay, ...history } = useHistory();
  return (
    <Screen title="History" scrolls={!firstDay} dock={<ExportButton isEmpty={!firstDay} />}>
      {firstDay ? (
        <HistoryList firstDay={firstDay} {...history} />
      ) : (
        <Blank
          icon={ChartColumn}
          title="Your closed windows will appear here."
          text="Each day gets a total and a bar on the chart."
        >
          <Button label="Log iron" icon={Plus} onPress={() => router.navigate('/log')} />
        </Blank>
      )}
    </Screen>
  );
}

function ExportButton({ isEmpty }: { isEmpty: boolean }): ReactElement {
  const { isExporting, exportCsv } = useExport();
  return (
    <Button
      grow
      variant="tinted"
      icon={Share}
      label={isEmpty ? 'Nothing to export' : 'Export CSV'}
      disabled={isEmpty}
      busy={isExporting}
      onPress={exportCsv}
    />
  );
}
