<p>Nhập mã này trong Senkho để xác nhận email · Enter this code in Senkho to confirm your e-mail</p>
<h1>{{ .Token }}</h1>
<p>Nếu bạn không đăng ký, hãy bỏ qua thư. · If you did not sign up, ignore this message.</p>
