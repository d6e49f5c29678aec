<p>Mã đăng nhập Senkho của bạn · Your Senkho sign-in code</p>
<h1>{{ .Token }}</h1>
<p>Nếu bạn không yêu cầu mã này, hãy bỏ qua thư. · If you did not ask for it, ignore this message.</p>
