import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';

/** For a document that would go out with no name on it. */
export function AddNameCard({ document }: { document: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowCard>
      <LinkRow
        icon={UserPen}
        title="Add your name"
        hint={`It goes at the top of the ${document}`}
        onPress={() => navigation.navigate('WorkerName', { name: '' })}
      />
    </RowCard>
  );
}
