import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSpoilerChoices } from '@/store/spoilers/choices';
import sample from '../spoilersVersion1.json';

test('version 1 opens whole', async () => {
  await AsyncStorage.setItem('fan:spoilers', JSON.stringify(sample));
  await useSpoilerChoices.load();
  expect(useSpoilerChoices.getState()).toMatchObject(sample.state);
});
