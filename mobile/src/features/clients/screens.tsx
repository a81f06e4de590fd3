import { SHEET, Stack } from '../../navigation/stack';
import { ClientScreen } from './ClientScreen';
import { ClientsScreen } from './ClientsScreen';
import { EditClientSheet } from './EditClientSheet';
import { EditTaskSheet } from './EditTaskSheet';
import { NewClientSheet } from './NewClientSheet';
import { NewTaskSheet } from './NewTaskSheet';

export const clientScreens = (
  <>
    <Stack.Screen name="Clients" getComponent={() => ClientsScreen} />
    <Stack.Screen name="Client" getComponent={() => ClientScreen} />
    <Stack.Screen name="NewClient" getComponent={() => NewClientSheet} options={SHEET} />
    <Stack.Screen name="EditClient" getComponent={() => EditClientSheet} options={SHEET} />
    <Stack.Screen name="NewTask" getComponent={() => NewTaskSheet} options={SHEET} />
    <Stack.Screen name="EditTask" getComponent={() => EditTaskSheet} options={SHEET} />
  </>
);
