// Runs before the first paint. It is a file because the security policy forbids inline scripts.
{
  const { theme = 'system' } = JSON.parse(localStorage.getItem('lintel:appearance') ?? '{}');
  const isSystemDark = matchMedia('(prefers-color-scheme: dark)').matches;
  const isDark = theme === 'system' ? isSystemDark : theme === 'dark';
  document.documentElement.classList.toggle('dark', isDark);
}
