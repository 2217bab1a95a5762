export default 'SvgIcon';
