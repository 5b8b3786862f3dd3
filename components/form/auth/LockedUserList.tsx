import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/redux/hooks';
import { selectUnlockableUsers } from '@/redux/sessionSlice';
import { formatNameList } from '@/utils/format';

import { UnlockSheet } from './UnlockSheet';

interface LockedUserListProps {
  onForgotPin: () => void;
}

export function LockedUserList({ onForgotPin }: LockedUserListProps) {
  const users = useAppSelector(selectUnlockableUsers);
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedUser = users.find(({ id }) => id === selectedUserId);

  function handleForgotPin() {
    setSelectedUserId(null);
    onForgotPin();
  }

  return (
    <>
      <ListGroup>
        {users.map(({ id, displayName, memberships }) => (
          <ListRow
            key={id}
            title={displayName}
            subtitle={formatNameList(memberships.map(({ centre }) => centre.name))}
            accessibilityLabel={displayName}
            leading={<Avatar name={displayName} />}
            onPress={() => setSelectedUserId(id)}
          />
        ))}
      </ListGroup>
      {selectedUser && (
        <UnlockSheet
          user={selectedUser}
          onClose={() => setSelectedUserId(null)}
          onForgotPin={handleForgotPin}
        />
      )}
    </>
  );
}
