import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { showToast } from '../stores/toast';

export async function copyText(text: string): Promise<void> {
  const wasCopied = await setStringAsync(text);
  if (wasCopied) showToast(t('common.copied'));
  else showToast(t('common.copyFailed'), { tone: 'danger' });
}
