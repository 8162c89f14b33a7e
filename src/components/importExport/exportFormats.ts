import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';

export const EXPORT_FORMATS = {
  pdf: { title: 'PDF report', subtitle: 'Chart, summary and table for a doctor', icon: FileText },
  csv: { title: 'CSV file', subtitle: 'Every value, for a spreadsheet', icon: FileSpreadsheet },
};
